<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="42"
    android:viewportHeight="42">
    <group android:translateX="-8.5" android:translateY="-11.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M19.5,14H35l8,8v25.5a3.5,3.5 0 0 1 -3.5,3.5h-20a3.5,3.5 0 0 1 -3.5,-3.5v-30a3.5,3.5 0 0 1 3.5,-3.5zM21,14h7v16l-3.5,-3l-3.5,3zM22,35.75h15a1.25,1.25 0 0 1 0,2.5h-15a1.25,1.25 0 0 1 0,-2.5zM22,41.75h9a1.25,1.25 0 0 1 0,2.5h-9a1.25,1.25 0 0 1 0,-2.5z" />
    </group>
</vector>
