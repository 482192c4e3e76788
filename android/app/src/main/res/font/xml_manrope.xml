<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
  <font app:font="@font/manrope_500medium" app:fontStyle="normal" app:fontWeight="500"/>
  <font app:font="@font/manrope_700bold" app:fontStyle="normal" app:fontWeight="700"/>
  <font app:font="@font/manrope_800extra_bold" app:fontStyle="normal" app:fontWeight="800"/>
</font-family>