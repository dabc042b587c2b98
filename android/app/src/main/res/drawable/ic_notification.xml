<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <group android:scaleX="0.36" android:scaleY="0.36" android:translateX="-6" android:translateY="-6">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M50,20a30,30 0 1 0 13.5,56.8L77.5,80.4a2.4,2.4 0 0 0 2.9,-2.9L76.8,63.5A30,30 0 0 0 50,20ZM48.5,30.5Q58,33 62.3,38.6L48.5,40ZM48.5,41.8L63.4,40.3Q66,44.2 66.8,48.3L48.5,48.8ZM48.5,50.6L67.1,50.1Q67.5,53.6 66.8,57.4H48.5ZM45.8,37.5V46.6L37.3,46Q40.2,40.6 45.8,37.5ZM45.8,48.4V57.4H34.4Q34.4,52.2 36.5,47.8ZM32.5,60H68Q65.4,68 58,68H42.5Q35.4,68 32.5,60Z" />
    </group>
</vector>
