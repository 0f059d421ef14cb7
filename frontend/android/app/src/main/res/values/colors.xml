<resources>
    <color name="page">#F8F8F8</color>
    <color name="brand">#4F5FCF</color>
</resources>
