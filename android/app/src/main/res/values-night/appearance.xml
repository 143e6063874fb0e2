<resources>
    <color name="background">#000000</color>
    <color name="foreground">#FFFFFF</color>
    <bool name="is_light_theme">false</bool>
</resources>
