<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#1284E8" android:endColor="#084C8F" />
</shape>
