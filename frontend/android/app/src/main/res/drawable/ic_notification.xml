<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="50" android:viewportHeight="50">
    <group android:translateX="-29" android:translateY="-29">
        <path android:fillColor="#FFFFFF" android:pathData="M54 34.5a11 11 0 1 1 0 22a11 11 0 1 1 0-22zM31.9 54.6Q31 51.6 33.6 53.3C40 59.5 46 63 54 63S68 59.5 74.4 53.3Q77 51.6 76.1 54.6C72.5 66 64 73 54 73S35.5 66 31.9 54.6z" />
    </group>
</vector>
