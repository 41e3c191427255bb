from dev.seed.accounts import Login, create_account
from liasse.accounts.models import User
from liasse.database.transaction import begin_transaction
from liasse.languages import Language
from liasse.procedures.queries import list_procedures


def test_the_demo_account_has_a_draft_a_ready_and_a_closed_procedure(services):
    login = Login(scenario="demo", email="demo@example.com", password="demo", full_name="Camille")

    user_id = create_account(services, login, Language.EN)

    with begin_transaction(services) as transaction:
        page = list_procedures(transaction, transaction.session.get_one(User, user_id), None)
    assert [(item.template_code, item.state) for item in page.items] == [
        ("rental_file", "draft"),
        ("passport_renewal", "ready"),
        ("id_card_renewal", "closed"),
    ]
