<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
  <font app:font="@font/jet_brains_mono_500medium" app:fontStyle="normal" app:fontWeight="500"/>
  <font app:font="@font/jet_brains_mono_700bold" app:fontStyle="normal" app:fontWeight="700"/>
</font-family>