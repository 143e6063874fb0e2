<!-- Applies to the release and preview builds. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Also drops the request of Play Billing's telemetry. Purchases go through the Play Store app. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
