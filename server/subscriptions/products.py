from subscriptions.models import Plan

PRODUCT_IDS_BY_PLAN = {Plan.MONTHLY: "app.tensehop.monthly", Plan.YEARLY: "app.tensehop.yearly"}
PLANS_BY_PRODUCT_ID = {product_id: plan for plan, product_id in PRODUCT_IDS_BY_PLAN.items()}
