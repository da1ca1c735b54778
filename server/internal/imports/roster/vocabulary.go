package roster

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
)

// The terms are English, German, French, Spanish, Italian, Portuguese, Dutch and Polish.

const (
	siteCodeTerms = `site code, site no, site number, site id, store code, store no, store number, store id,
		branch code, branch no, branch number, location code, location id, filialnummer, filial-nr, standortnummer,
		code site, code magasin`
	siteNameTerms = `site name, store name, branch name, location name, site, store, branch, location, facility,
		standort, filiale, magasin, tienda, centro, sede, negozio, loja, vestiging, locatie, lokalizacja, sklep`
)

var codePattern = regexp.MustCompile(`^\S*\d\S*$`)

var siteSchema = columns.Schema{
	FindUnknownHeader: findUnknownSiteHeader,
	Fields: []columns.Field{
		{Meaning: api.ColumnMeaningTimeZone, ScoreValue: buildScorer(isTimeZone), Headers: columns.NewVocabulary(`time zone,
			tz, zeitzone, fuseau horaire, zona horaria, fuso orario, fuso horário, tijdzone, strefa czasowa`)},
		{
			Meaning: api.ColumnMeaningCode, IsRequired: true, ScoreValue: buildScorer(codePattern.MatchString),
			Headers: columns.NewVocabulary(siteCodeTerms + `, code, código, codice, kod, id, number, nummer, numéro, no, nr`),
		},
		{
			Meaning: api.ColumnMeaningName, IsRequired: true, ScoreValue: buildScorer(isName),
			Headers: columns.NewVocabulary(`site name, store name, name, nom, nombre, nome, naam, nazwa, ` + siteNameTerms),
		},
	},
}

var memberSchema = columns.Schema{Fields: []columns.Field{
	{
		Meaning: api.ColumnMeaningEmail, IsRequired: true, ScoreValue: buildScorer(isEmail), AcceptsAnyHeader: true,
		Headers: columns.NewVocabulary(`work email, email, email address, mail, e-mail-adresse, adresse e-mail, courriel,
			correo, correo electrónico, indirizzo email, e-mailadres, adres e-mail`),
	},
	{
		Meaning: api.ColumnMeaningRole, ScoreValue: buildScorer(isRole),
		Headers: columns.NewVocabulary(`role, user role, access level, rolle, rol, ruolo, perfil, rola`),
	},
	{Meaning: api.ColumnMeaningName, ScoreValue: buildScorer(isName), Headers: columns.NewVocabulary(`full name,
		display name, employee name, member name, staff name, name, nom complet, nom, nombre completo, nombre,
		nome completo, nome, naam, imię i nazwisko`)},
	{Meaning: api.ColumnMeaningFirstName, Headers: columns.NewVocabulary(`first name, given name, forename, vorname,
		prénom, voornaam, imię`)},
	{Meaning: api.ColumnMeaningLastName, Headers: columns.NewVocabulary(`last name, surname, family name, nachname,
		nom de famille, apellido, apellidos, cognome, sobrenome, apelido, achternaam, nazwisko`)},
	{
		Meaning: api.ColumnMeaningSites, ScoreValue: buildScorer(hasDigit),
		Headers: columns.NewVocabulary(`sites, site codes, stores, branches, locations, standorte, filialen, magasins,
			tiendas, sedi, lojas, locaties, ` + siteCodeTerms + ", " + siteNameTerms),
	},
}}

var termsByRole = map[api.Role]columns.Vocabulary{
	api.RoleWorker:    columns.NewVocabulary(`worker, field worker, frontline worker, staff, employee`),
	api.RoleAuditor:   columns.NewVocabulary(`auditor, inspector`),
	api.RoleManager:   columns.NewVocabulary(`manager`),
	api.RoleExecutive: columns.NewVocabulary(`executive`),
	api.RoleAdmin:     columns.NewVocabulary(`admin, administrator, organisation admin`),
}

// buildScorer returns a ScoreValue whose total is positive if most values satisfy isMatch.
func buildScorer(isMatch func(string) bool) func(string) int {
	return func(value string) int {
		if isMatch(value) {
			return 1
		}
		return -1
	}
}

// findUnknownSiteHeader returns the first row of several cells if, unlike the next, it has no digit.
func findUnknownSiteHeader(rows []document.Row) int {
	index := slices.IndexFunc(rows, func(row document.Row) bool { return len(row.ListFilledCells()) > 1 })
	if index < 0 || index == len(rows)-1 || hasDigit(rows[index].JoinCells()) ||
		!hasDigit(rows[index+1].JoinCells()) || slices.ContainsFunc(rows[index].Cells, isTimeZone) {
		return -1
	}
	return index
}

func hasDigit(value string) bool {
	return strings.ContainsFunc(value, unicode.IsDigit)
}

func isEmail(value string) bool {
	return strings.Contains(value, "@")
}

func isName(value string) bool {
	return strings.ContainsFunc(value, unicode.IsLetter) && !codePattern.MatchString(value)
}

func isRole(value string) bool {
	_, found := columns.FindKey(termsByRole, value)
	return found
}

func isTimeZone(value string) bool {
	_, found := parseTimeZone(value)
	return found
}
