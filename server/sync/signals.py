from django.dispatch import Signal

# Sent inside the transaction in which a crew member submits something to the office.
# Arguments: sender (the model), event_type (str), user (User), record (the model instance).
submission_received = Signal()
