<resources>
    <color name="page">#FFFFFF</color>
    <color name="ink">#000000</color>
    <color name="well">#F3F4F6</color>
    <color name="ripple">#66808080</color>
</resources>
