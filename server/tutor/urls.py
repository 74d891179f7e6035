from django.urls import path

from tutor.views import ReportView, TutorView

urlpatterns = [
    path("tutor", TutorView.as_view()),
    path("tutor/reports", ReportView.as_view()),
]
