<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#F6F8FB"
        android:fillType="evenOdd"
        android:pathData="M54,26 A28,28 0 1 1 54,82 A28,28 0 1 1 54,26 Z M50.4,35.34 L50.4,29.5 L57.6,29.5 L57.6,35.34 A19,19 0 0 1 72.66,50.4 L78.5,50.4 L78.5,57.6 L72.66,57.6 A19,19 0 0 1 57.6,72.66 L57.6,78.5 L50.4,78.5 L50.4,72.66 A19,19 0 0 1 35.34,57.6 L29.5,57.6 L29.5,50.4 L35.34,50.4 A19,19 0 0 1 50.4,35.34 Z" />
    <path
        android:fillColor="#A8C7EC"
        android:pathData="M54,45 A9,9 0 1 1 54,63 A9,9 0 1 1 54,45 Z M52,33 A2,2 0 0 1 56,33 L56,41.5 A2,2 0 0 1 52,41.5 Z M56,75 A2,2 0 0 1 52,75 L52,66.5 A2,2 0 0 1 56,66.5 Z" />
</vector>
