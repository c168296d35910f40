<!-- Written by `npm run identity`. -->
<resources>
    <color name="page">#0E1315</color>
    <color name="accent">#5AD1CE</color>
    <color name="logo_ground">#006A70</color>
</resources>
