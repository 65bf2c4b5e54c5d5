<resources>
    <color name="icon_background">#133E87</color>
    <color name="primary">#133E87</color>
    <color name="gradient_start">#FFFFFF</color>
    <color name="gradient_end">#B1F0F7</color>
</resources>
