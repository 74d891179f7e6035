<resources>
    <color name="background">#F5F7FA</color>
    <color name="primary">#0277BD</color>
</resources>
