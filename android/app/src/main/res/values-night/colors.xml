<resources>
    <color name="page">#100E24</color>
    <color name="accent">#8CC6FF</color>
</resources>
