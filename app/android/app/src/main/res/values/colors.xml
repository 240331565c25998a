<resources>
    <color name="brand">#5756CE</color>
    <color name="accent">#5756CE</color>
    <color name="page">#F2F2F6</color>
</resources>
