from ajour.file_formats.bank.payment_qr import format_qr_text

# The standard's example, as the tests of github.com/if0ne/gost-56042-rs quote it.
EXAMPLE_TEXT = (
    'ST00012|Name=ООО «Три кита»|PersonalAcc=40702810138250123017|BankName=ОАО "БАНК"|BIC=044525225'
    "|CorrespAcc=30101810400000000225|PayeeINN=6200098765|LastName=Иванов|FirstName=Иван|MiddleName=Иванович"
    "|Purpose=Оплата членского взноса|PayerAddress=г.Рязань ул.Ленина д.10 кв.15|Sum=100000"
)
EXAMPLE_FIELDS = dict(pair.split("=") for pair in EXAMPLE_TEXT.split("|")[1:])


def test_example_of_the_standard_is_reproduced():
    assert format_qr_text(EXAMPLE_FIELDS) == EXAMPLE_TEXT


def test_required_keys_are_put_in_the_standard_order():
    assert format_qr_text({"PersonalAcc": ""} | EXAMPLE_FIELDS) == EXAMPLE_TEXT
