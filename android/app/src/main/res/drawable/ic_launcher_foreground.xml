<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="88"
    android:viewportHeight="88">
    <group android:translateX="20" android:translateY="20">
        <path android:fillColor="@color/text" android:pathData="M13,4h22a3,3 0 0 1 3,3v4a3,3 0 0 1 -3,3h-22a3,3 0 0 1 -3,-3v-4a3,3 0 0 1 3,-3z" />
        <path android:fillColor="@color/vial" android:pathData="M18,15h12a5,5 0 0 1 5,5v19a5,5 0 0 1 -5,5h-12a5,5 0 0 1 -5,-5v-19a5,5 0 0 1 5,-5z" />
        <path android:fillColor="@color/card" android:pathData="M22,23a2,2 0 0 1 4,0v4.5h4.5a2,2 0 0 1 0,4h-4.5v4.5a2,2 0 0 1 -4,0v-4.5h-4.5a2,2 0 0 1 0,-4h4.5z" />
    </group>
</vector>
