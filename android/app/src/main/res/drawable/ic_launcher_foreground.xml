<!-- The strokes of src/assets/logo.svg, scaled into the adaptive icon's safe circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.85"
        android:scaleY="0.85"
        android:translateX="24"
        android:translateY="23.4">
        <path
            android:pathData="M27,39 l12,16 l19,-24"
            android:strokeColor="#8CF0B4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6.5" />
        <path
            android:pathData="M16,55 V17 h13 a10.5,10.5 0 0 1 0,21 H16"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6.5" />
    </group>
</vector>
