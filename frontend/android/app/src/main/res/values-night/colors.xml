<resources>
    <color name="page">#121212</color>
    <color name="brand">#A78BFA</color>
</resources>
