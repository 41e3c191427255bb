<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/logo_background" />
    <foreground>
        <!-- The launcher masks all but the central 72 of 108 dp. -->
        <inset android:drawable="@drawable/logo_mark" android:inset="16.67%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="28%" />
    </monochrome>
</adaptive-icon>
