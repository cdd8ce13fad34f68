<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/text_cursor</item>
        <item name="android:datePickerDialogTheme">@style/PickerDialog</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:timePickerDialogTheme">@style/PickerDialog</item>
        <item name="android:windowBackground">@color/felt</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/felt</item>
        <item name="android:statusBarColor">@color/felt</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="PickerDialog" parent="Theme.AppCompat.DayNight.Dialog">
        <item name="colorAccent">@color/picker_accent</item>
        <item name="android:colorBackgroundFloating">@color/picker_background</item>
    </style>
</resources>
