from django.urls import path

from subscriptions.views import AppleNotificationView, EntitlementView, PurchaseView

urlpatterns = [
    path("entitlement", EntitlementView.as_view()),
    path("purchases", PurchaseView.as_view()),
    path("stores/apple/notifications", AppleNotificationView.as_view()),
]
