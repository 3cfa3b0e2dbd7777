<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="26" android:translateY="26">
        <path
            android:pathData="M38.7 18.2C37.7 14.6 34.7 12.3 31 12.3C27.2 12.3 24.9 14.4 23.2 16.8C21.7 18.9 19.2 20.6 16.4 20.4C15.2 20.3 14.6 19.5 14.4 18.4L12 5.6C9 5.5 6.1 6.9 4.4 9.4L10.4 25.2C13.1 32.4 17.6 36.6 24.6 36.6C33 36.6 39.6 30 39 19.6L44.6 18.2ZM28.6 23.2C28.6 28.8 22.8 31.2 16.8 26.6M32.6 18.2L32.8 18.3L32.85 18.5L32.7 18.7H32.5L32.35 18.5L32.4 18.3ZM21.6 36.4L20.6 42.4H23.2M27.8 36.4L28.6 42.4H31.2"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.2" />
    </group>
</vector>
