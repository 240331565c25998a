<resources>
    <color name="accent">#9C9BF7</color>
    <color name="page">#000000</color>
</resources>
