from datetime import UTC, datetime, timedelta

from liasse.clock import get_paris_date

COMPLETE_FORM = {"principalAddress": "12 rue Oberkampf", "proxyName": "Léo Dubois", "town": "Paris"}


def get_date(day_offset):
    return (get_paris_date(datetime.now(UTC)) + timedelta(day_offset)).isoformat()


def get_instant(day_offset):
    return f"{get_date(day_offset)}T09:30:00Z"


def add_id_card(user):
    return user.add_document(subtype="id_card", expiresAt=get_date(1000))


def add_bill(user, age_days=5):
    return user.add_document(subtype="utility_bill", issuedAt=get_date(-age_days))


def find_requirement(procedure, code):
    return next(each for each in procedure["requirements"] if each["code"] == code)


class ProcedureClient:
    def __init__(self, user, template_code):
        self._user = user
        self.id = user.post("/procedures", json={"templateCode": template_code}).json()["id"]
        self.url = f"/procedures/{self.id}"

    def read_procedure(self):
        return self._user.get(self.url).json()

    def read_requirement(self, code):
        return find_requirement(self.read_procedure(), code)

    def read_bundle(self):
        return self._user.get(f"/documents/{self.read_procedure()['bundleDocId']}/content").content

    def update_procedure(self, **fields):
        return self._user.patch(self.url, json=fields)

    def update_requirement(self, code, **fields):
        return self._user.put(f"{self.url}/requirements/{code}", json=fields)

    def add_document(self, doc_id):
        return self._user.post(f"{self.url}/documents", json={"docId": doc_id})

    def request_bundle(self, **options):
        return self._user.post(f"{self.url}/bundle", json=options or None)
