<resources>
    <color name="page">#000000</color>
    <color name="ink">#FFFFFF</color>
    <color name="well">#1A1A1A</color>
</resources>
