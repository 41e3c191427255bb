<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="64dp"
    android:height="64dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group android:pivotX="32" android:pivotY="46" android:rotation="12">
        <path
            android:fillAlpha="0.45"
            android:fillColor="#FFFFFF"
            android:pathData="M22.5,13h20a3.5,3.5 0 0 1 3.5,3.5v30a3.5,3.5 0 0 1 -3.5,3.5h-20a3.5,3.5 0 0 1 -3.5,-3.5v-30a3.5,3.5 0 0 1 3.5,-3.5z" />
    </group>
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M19.5,14H35l8,8v25.5a3.5,3.5 0 0 1 -3.5,3.5h-20a3.5,3.5 0 0 1 -3.5,-3.5v-30a3.5,3.5 0 0 1 3.5,-3.5z" />
    <path android:fillColor="#B9C5FA" android:pathData="M35,14l8,8h-6a2,2 0 0 1 -2,-2z" />
    <path android:fillColor="#FFB938" android:pathData="M21,14h7v16l-3.5,-3l-3.5,3z" />
    <path
        android:pathData="M22,37h15M22,43h9"
        android:strokeColor="#2745D6"
        android:strokeLineCap="round"
        android:strokeWidth="2.5" />
</vector>
