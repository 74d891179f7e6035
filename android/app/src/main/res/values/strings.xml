<resources>
    <string name="app_name">TenseHop</string>
</resources>
