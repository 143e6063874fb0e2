<resources>
    <color name="background">#FFFFFF</color>
    <color name="foreground">#000000</color>
    <bool name="is_light_theme">true</bool>
</resources>
