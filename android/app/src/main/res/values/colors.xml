<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#0848AA</color>
    <color name="icon_background">#0848AA</color>
</resources>
