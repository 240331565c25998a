<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="96" android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="1.35" android:scaleY="1.35">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M46.5,18H37a12,12 0,0 0,-12 12v39a3,3 0,0 0,3 3h18.5zM49.5,18H59a12,12 0,0 1,12 12v39a3,3 0,0 1,-3 3H49.5zM39.4,43a1.6,1.6 0,0 1,3.2 0v8a1.6,1.6 0,0 1,-3.2 0zM53.4,43a1.6,1.6 0,0 1,3.2 0v8a1.6,1.6 0,0 1,-3.2 0z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round" android:pathData="M33,72l-1.5,6.5M63,72l1.5,6.5" />
    </group>
</vector>
