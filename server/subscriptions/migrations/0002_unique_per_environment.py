from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("installs", "0001_initial"),
        ("subscriptions", "0001_initial"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="subscription",
            name="unique_store_subscription",
        ),
        migrations.AddConstraint(
            model_name="subscription",
            constraint=models.UniqueConstraint(
                fields=("store", "store_id", "is_sandbox"), name="unique_store_subscription"
            ),
        ),
    ]
