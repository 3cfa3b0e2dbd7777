<resources>
    <color name="violet">#7A3FD8</color>
    <color name="page">#F7F6FB</color>
    <color name="accent">#0F66B8</color>
</resources>
