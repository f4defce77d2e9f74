<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_tint" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="23%" />
    </monochrome>
</adaptive-icon>
