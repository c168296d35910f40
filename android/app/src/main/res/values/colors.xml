<!-- Written by `npm run identity`. -->
<resources>
    <color name="page">#F1F3F4</color>
    <color name="accent">#006A70</color>
    <color name="logo_ground">#006A70</color>
</resources>
