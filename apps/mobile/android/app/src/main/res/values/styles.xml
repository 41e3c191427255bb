<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <!-- The app draws its own field borders, and AppCompat's underline can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- Tints the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
