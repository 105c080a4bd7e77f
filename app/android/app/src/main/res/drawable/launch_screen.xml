<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/primary" />
  <item
    android:drawable="@drawable/ic_notification"
    android:width="96dp"
    android:height="96dp"
    android:gravity="center" />
</layer-list>
