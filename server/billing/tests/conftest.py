from course.tests.conftest import active_course, api_client, completed_course, travel_to

__all__ = ["active_course", "api_client", "completed_course", "travel_to"]
