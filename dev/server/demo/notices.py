from accounts.models import User
from demo.dates import get_past_time
from demo.records import save_validated
from notices.models import Notice
from notices.services import get_visible_notices, mark_notice_read

SEAFARERS = Notice.Audience.SEAFARERS
EVERYONE = Notice.Audience.EVERYONE

# (age in days, audience, title, body). The notice with a negative age is scheduled.
NOTICES = [
    (-5, SEAFARERS, "Fleet safety week", "Every vessel holds a safety meeting and an abandon-ship drill this week."),
    (
        0,
        SEAFARERS,
        "Crew change in Singapore",
        "New arrival form for all joiners from next month. Complete it within three days of your flight.\n\n"
        "Carry your passport, seaman's book and letter of guarantee in your hand luggage. The agent meets you "
        "after immigration with a sign that shows the vessel's name.\n\n"
        "If your flight is delayed by more than an hour, call the agent first and then the duty officer.",
    ),
    (1, SEAFARERS, "Enclosed-space entry", "Read the revised procedure before your next contract begins."),
    (3, SEAFARERS, "This month's allotment date", "Allotments go out on the 25th."),
    (14, EVERYONE, "Office holiday hours", "The office is closed on public holidays. The emergency line stays open."),
    (20, EVERYONE, "We never charge a recruitment fee", "If anyone asks you to pay for a job with us, report it."),
    (27, SEAFARERS, "Internet allowance on board", "Each crew member now has 10 GB a month, free of charge."),
    (35, EVERYONE, "Approved clinics", "Ask the office for a referral letter before you book your medical."),
    (43, SEAFARERS, "Pilot ladder checks", "An officer must inspect the ladder and its securing before each use."),
    (52, EVERYONE, "Cadet intake", "We are taking on twelve deck and engine cadets. See Vacancies to apply."),
    (60, SEAFARERS, "US crew visa appointments", "The wait is about eight weeks. Tell us six months before expiry."),
    (71, SEAFARERS, "Hours of rest", "Record the hours you really worked. Tell the master if you are short of rest."),
    (83, SEAFARERS, "Family health insurance", "Cover now includes your spouse and up to three children."),
    (94, EVERYONE, "Refresher courses", "Fire-fighting and survival craft courses start every Monday in Jakarta."),
    (108, SEAFARERS, "Mooring safety", "Treat the whole mooring deck as a snap-back zone while lines are under load."),
    (121, SEAFARERS, "Baggage allowance", "Marine fares include two bags of 23 kg. Show your seaman's book."),
    (137, EVERYONE, "False job offers", "We write only from our own address and never ask for your sign-in code."),
    (150, SEAFARERS, "Working in the heat", "Drink water every 20 minutes, and plan heavy work for the morning."),
    (168, SEAFARERS, "Changing your bank account", "Send new details by the 15th for that month's allotment."),
    (185, SEAFARERS, "Someone to talk to", "The welfare line is free, confidential and open day and night."),
    (203, SEAFARERS, "Lithium batteries in cabins", "Never leave a phone or power bank charging while you are away."),
    (226, EVERYONE, "Seaman's book renewal", "Renew when fewer than four blank pages or twelve months remain."),
    (250, SEAFARERS, "Malaria precautions", "Start your tablets two days before a call in West Africa."),
    (281, SEAFARERS, "New wage scale", "Basic wages rise by 3% on contracts signed after this notice."),
    (310, SEAFARERS, "Shore leave", "Carry your shore pass and the agent's number, and be back two hours early."),
    (340, EVERYONE, "Welcome to Seabag", "Your documents, joining steps and pay are now in one place."),
]


def load_notices() -> None:
    for index, (age_days, audience, title, body) in enumerate(NOTICES, start=1):
        published_at = get_past_time(days=age_days, hours=1)
        save_validated(
            Notice(external_id=f"notice-{index}", audience=audience, title=title, body=body, published_at=published_at)
        )


def mark_older_notices_read(user: User, *, unread_count: int) -> None:
    for notice in get_visible_notices(user).order_by("-published_at")[unread_count:]:
        mark_notice_read(user=user, notice_id=notice.id)
