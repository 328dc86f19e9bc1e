<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
  android:width="24dp" android:height="24dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="4" android:translateY="4">
    <path android:pathData="M52 3C53 22 79 37 79 65C79 83 66 97 50 97C34 97 21 84 21 67C21 55 27 46 33 40C34 47 37 51 41 52C37 35 41 16 52 3ZM51 58C53 67 62 71 62 80C62 87 57 92 50 92C43 92 38 87 38 80C38 71 47 68 51 58Z" android:fillType="evenOdd" android:fillColor="#FFFFFF" />
  </group>
</vector>
