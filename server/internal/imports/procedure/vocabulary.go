package procedure

import (
	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/columns"
)

// The terms are English, German, French, Spanish, Italian, Portuguese, Dutch and Polish.

const (
	areaTerms = `section, section name, section title, category, area, heading, group, topic, zone, location,
		abschnitt, kategorie, bereich, rubrique, catégorie, thème, sección, categoría, zona, sezione, seção, secção,
		sectie, onderdeel, sekcja, kategoria, obszar`
	descriptionTerms = `description, item description, beschreibung, descripción, descrizione, descrição,
		omschrijving, opis`
)

var promptHeaders = columns.NewVocabulary(`prompt, question, questions, question text, audit question, check, checks,
	checklist item, check item, item to check, items to check, item to be checked, items to be checked, what to check,
	inspection item, inspection items, inspection point, audit item, checkpoint, task, tasks, task description,
	step, steps, step description, requirement, criteria, criterion, activity,
	frage, prüfpunkt, prüfpunkte, prüfkriterium, prüfung, kontrollpunkt, aufgabe, tätigkeit, schritt, kriterium,
	point de contrôle, points de contrôle, points à contrôler, points à vérifier, éléments à vérifier,
	contrôle, vérification, tâche, étape, critère, critères,
	pregunta, punto de control, comprobación, verificación, tarea, paso, domanda, controllo, verifica, attività,
	pergunta, verificação, tarefa, vraag, controlepunt, taak, pytanie, zadanie, czynność, ` +
	descriptionTerms + `, item, items`)

var schema = columns.Schema{
	FindUnknownHeader: findUnknownHeader,
	Fields: []columns.Field{
		{
			Meaning: api.ColumnMeaningPrompt, Headers: promptHeaders, IsRequired: true,
			IsPlausible: isText, ScoreValue: scorePrompt, AcceptsAnyHeader: true,
		},
		{Meaning: api.ColumnMeaningSection, Headers: columns.NewVocabulary(areaTerms), IsPlausible: isText},
		{Meaning: api.ColumnMeaningSubsection, IsPlausible: isText, Headers: columns.NewVocabulary(`subsection,
			subcategory, subarea, subheading, unterkategorie, unterbereich, sous-catégorie, subcategoría, ` +
			areaTerms + `, item, equipment, component`)},
		{Meaning: api.ColumnMeaningType, ScoreValue: scoreStepType, Headers: columns.NewVocabulary(`type, step type,
			answer type, response type, question type, input type, field type, typ, art, antworttyp, type de réponse,
			tipo, tipo de respuesta, soort, rodzaj`)},
		{Meaning: api.ColumnMeaningMin, Headers: columns.NewVocabulary(`min, minimum, min value, minimum value,
			min temp, lower limit, untergrenze, mindestwert, mini, mínimo`)},
		{Meaning: api.ColumnMeaningMax, Headers: columns.NewVocabulary(`max, maximum, max value, maximum value,
			max temp, upper limit, obergrenze, höchstwert, maxi, máximo, massimo, maks, maksimum`)},
		{Meaning: api.ColumnMeaningRange, Headers: columns.NewVocabulary(`range, pass range, acceptable range,
			target range, safe range, limits, limit, critical limit, critical limits, target, target temperature,
			sollbereich, sollwert, solltemperatur, soll, grenzwert, plage, valeur cible, limite critique, rango,
			intervallo, intervalo, bereik, zakres`)},
		{Meaning: api.ColumnMeaningUnit, Headers: columns.NewVocabulary(`unit, units, uom, einheit, unité, unidad,
			unità, unidade, eenheid, jednostka`)},
		{Meaning: api.ColumnMeaningWeight, Headers: columns.NewVocabulary(`weight, weighting, max points,
			points possible, possible points, max score, points, gewicht, gewichtung, punkte, poids, pondération,
			coefficient, coef, coeff, peso, puntos, punti, pontos, weging, waga`)},
		{Meaning: api.ColumnMeaningGuidance, IsPlausible: isText, Headers: columns.NewVocabulary(`guidance,
			guidance notes, training, instructions, instruction, how to check, what to look for, help, help text, hint,
			method, details, anleitung, hinweis, hinweise, consigne, consignes, instrucciones, guía, istruzioni,
			instruções, orientação, toelichting, instructie, wskazówki, instrukcja, requirement, criteria, ` +
			descriptionTerms)},
		{Meaning: api.ColumnMeaningRequired, Headers: columns.NewVocabulary(`required, mandatory, pflicht,
			pflichtfeld, obligatoire, obligatorio, obbligatorio, obrigatório, verplicht, wymagane`)},
		{Meaning: api.ColumnMeaningCritical, Headers: columns.NewVocabulary(`critical, kritisch, critique, crítico,
			kritiek, krytyczne`)},
		{Meaning: api.ColumnMeaningOptions, Headers: columns.NewVocabulary(`options, choices, answer options,
			optionen, opciones, opzioni, opções, opties, opcje`)},
	},
}

var termsByStepType = map[api.StepType]columns.Vocabulary{
	api.StepTypePassfail: columns.NewVocabulary(`pass/fail, pass/fail/na, pass or fail, p/f, ok/nok, ok/not ok,
		checkbox, tick, io/nio, conforme/non conforme, conforme/no conforme, c/nc, cumple/no cumple`),
	api.StepTypeYesno: columns.NewVocabulary(`yes/no, yes/no/na, yes or no, y/n, y/n/na, boolean, ja/nein, oui/non,
		sí/no, sim/não, ja/nee, tak/nie`),
	api.StepTypeNumber: columns.NewVocabulary(`number, numeric, decimal, integer, reading, measurement, temperature,
		zahl, messwert, temperatur, nombre, numérique, número, numérico, temperatura, getal, liczba`),
	api.StepTypeText:  columns.NewVocabulary(`text, free text, comment, freitext, texte, texto, testo, tekst`),
	api.StepTypePhoto: columns.NewVocabulary(`photo, photograph, picture, image, foto, bild, zdjęcie`),
	api.StepTypeSignature: columns.NewVocabulary(`signature, sign, sign-off, unterschrift, firma, assinatura,
		handtekening, podpis`),
	api.StepTypeChoice: columns.NewVocabulary(`choice, single choice, multiple choice, dropdown, select, list,
		auswahl, choix, selección, scelta, escolha, keuze, wybór`),
}

var termsByFlag = map[bool]columns.Vocabulary{
	true:  columns.NewVocabulary(`yes, y, true, 1, x, required, mandatory, critical, ja, wahr, oui, vrai, sí, sim, tak`),
	false: columns.NewVocabulary(`no, n, false, 0, optional, nein, falsch, non, faux, não, nee, nie`),
}

// detailLabels are the fields of a paper form that a run records by itself, and its totals.
var detailLabels = columns.NewVocabulary(`date, time, date/time, name, site, site name, store, store name, store no,
	branch, location, department, shift, week commencing, inspector, inspected by, inspection date,
	date of inspection, auditor, audit date, checked by, completed by, prepared by, approved by, reviewed by,
	signed, signature, version, revision, document no, document number, review date, effective date,
	manager signature, supervisor signature, inspector signature, comments, exported, printed,
	total, totals, subtotal, total score, datum, uhrzeit, standort, filiale, prüfer, unterschrift, summe, gesamt,
	heure, nom, lieu, fecha, hora, nombre, lugar, firma, data, nome, totale, assinatura, naam, handtekening, podpis`)

// answerHeaders name the columns that are filled in on paper.
var answerHeaders = columns.NewVocabulary(`yes, no, y, n, n/a, yes/no, y/n, ok, not ok, pass, fail, pass/fail, done,
	result, comment, comments, notes, remarks, action, initials, compliant, ja, nein, i.O., n.i.O., bemerkung,
	oui, non, conforme, non conforme, sí, sim, não, nee, tak, nie`)

// revisionHeaders mark the table of a document's change history.
var revisionHeaders = columns.NewVocabulary(`version, revision, rev, versione, versão, versie, wersja`)
