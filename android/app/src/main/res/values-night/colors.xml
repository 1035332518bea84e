<resources>
    <color name="page">#141418</color>
    <color name="accent">#8EC2FF</color>
</resources>
