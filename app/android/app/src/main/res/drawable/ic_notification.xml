<!-- The app's mark, as in assets/icon.svg. The launcher icon and launch screen reuse it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M12,1.5 A8.5,8.5 0 0 0 3.5,10 C3.5,15.5 9.5,20.6 12,22.5 C14.5,20.6 20.5,15.5 20.5,10 A8.5,8.5 0 0 0 12,1.5 Z M7.4,10.3 L9,8.7 L10.9,10.6 L15,6.5 L16.6,8.1 L10.9,13.8 Z" />
</vector>
