<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#667EEA" android:endColor="#764BA2" />
</shape>
