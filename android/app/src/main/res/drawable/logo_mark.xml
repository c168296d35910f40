<!-- Written by `npm run identity`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M31 17h34a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3H31a3 3 0 0 1-3-3v-6a3 3 0 0 1 3-3Zm30 3.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5ZM31 32h34a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3H31a3 3 0 0 1-3-3v-6a3 3 0 0 1 3-3Zm30 3.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5ZM25 47h46a3 3 0 0 1 3 3v17a6 6 0 0 1-3.6 5.5l-20 8.7a6 6 0 0 1-4.8 0l-20-8.7A6 6 0 0 1 22 67V50a3 3 0 0 1 3-3Zm4 6a1.25 1.25 0 0 0 0 2.5h38a1.25 1.25 0 0 0 0-2.5Z" />
    </group>
</vector>
