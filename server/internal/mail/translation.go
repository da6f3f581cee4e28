package mail

import "voisol/internal/openapi"

// translation is the text of one message in one language.
type translation struct {
	Subject      string
	Title        string
	Introduction string
	HomeCaption  string
	Action       string
	Validity     string
	LinkHint     string
	Footer       string
}

const (
	englishLinkHint = "If the button does not work, copy this link into your browser:"
	frenchLinkHint  = "Si le bouton ne fonctionne pas, copiez ce lien dans votre navigateur\u00a0:"
)

var invitationTranslations = map[openapi.Locale]translation{
	openapi.LocaleEn: {
		Subject: "Your invitation to Voisol",
		Title:   "Follow your home’s solar power",
		Introduction: "Your housing operator invites you to Voisol. See what your roof produces, " +
			"what you share with your neighbours and when to run your appliances.",
		HomeCaption: "Your home",
		Action:      "Choose my password",
		Validity:    "This link works once and expires in 7 days.",
		LinkHint:    englishLinkHint,
		Footer:      "If this is not your home, you can ignore this message.",
	},
	openapi.LocaleFr: {
		Subject: "Votre invitation à Voisol",
		Title:   "Suivez l’énergie solaire de votre logement",
		Introduction: "Votre bailleur vous invite sur Voisol. Découvrez ce que produit votre toit, " +
			"ce que vous partagez avec vos voisins et quand lancer vos appareils.",
		HomeCaption: "Votre logement",
		Action:      "Choisir mon mot de passe",
		Validity:    "Ce lien ne sert qu’une fois et expire dans 7\u00a0jours.",
		LinkHint:    frenchLinkHint,
		Footer:      "Si ce logement n’est pas le vôtre, vous pouvez ignorer ce message.",
	},
}

var resetTranslations = map[openapi.Locale]translation{
	openapi.LocaleEn: {
		Subject: "Reset your Voisol password",
		Title:   "Forgot your password?",
		Introduction: "We received a request to reset the password of your Voisol account. " +
			"Choosing a new one signs you out on all your devices.",
		Action:   "Choose a new password",
		Validity: "This link works once and expires in 1 hour.",
		LinkHint: englishLinkHint,
		Footer:   "If you did not ask for this, you can ignore this message. Your password stays the same.",
	},
	openapi.LocaleFr: {
		Subject: "Réinitialisez votre mot de passe Voisol",
		Title:   "Mot de passe oublié\u00a0?",
		Introduction: "Nous avons reçu une demande de réinitialisation du mot de passe de votre compte Voisol. " +
			"En choisir un nouveau vous déconnecte de tous vos appareils.",
		Action:   "Changer mon mot de passe",
		Validity: "Ce lien ne sert qu’une fois et expire dans 1\u00a0heure.",
		LinkHint: frenchLinkHint,
		Footer:   "Si vous n’avez rien demandé, vous pouvez ignorer ce message. Votre mot de passe reste le même.",
	},
}
