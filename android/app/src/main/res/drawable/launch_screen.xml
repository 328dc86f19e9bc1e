<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:drawable="@drawable/ic_launcher_foreground" android:gravity="center" android:width="192dp" android:height="192dp" />
</layer-list>
