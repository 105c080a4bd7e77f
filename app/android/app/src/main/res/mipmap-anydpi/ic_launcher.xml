<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape android:shape="oval">
      <solid android:color="@color/primary" />
    </shape>
  </item>
  <item
    android:drawable="@drawable/ic_notification"
    android:left="9dp"
    android:top="9dp"
    android:right="9dp"
    android:bottom="9dp" />
</layer-list>
