<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="45" android:startColor="@color/violet" android:endColor="#4DACFF" />
</shape>
