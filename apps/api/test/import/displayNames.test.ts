import { expect, it } from 'vitest';
import { formatRiderName, formatTeamName, inferNameOrder } from '../../src/import/displayNames.ts';

it.each([
  ['Tilen KOVAČIČ', 'SI', 'Tilen Kovačič', 'Kovačič'],
  ['KOVAČIČ Tilen', 'SI', 'Tilen Kovačič', 'Kovačič'],
  ['TILEN KOVAČIČ', 'SI', 'Tilen Kovačič', 'Kovačič'],
  ['Vidal Ortega, Carlos', 'ES', 'Carlos Vidal Ortega', 'Vidal Ortega'],
  ['Bram VAN DER MOLEN', 'NL', 'Bram van der Molen', 'van der Molen'],
  ['Bram van der Molen', null, 'Bram van der Molen', 'van der Molen'],
  ['Lore VAN DEN BOSSCHE', 'BE', 'Lore Van den Bossche', 'Van den Bossche'],
  ["VAN 'T VELD Sanne", 'NL', "Sanne van 't Veld", "van 't Veld"],
  ['(LE GOFF) MERCIER Anne-Laure', 'FR', 'Anne-Laure Le Goff Mercier', 'Le Goff Mercier'],
  ['Lukas WEIßMANN', 'DE', 'Lukas Weißmann', 'Weißmann'],
  ['Sean O’DWYER', 'IE', "Sean O'Dwyer", "O'Dwyer"],
  ['Ross MCALLISTER-HAY', 'GB', 'Ross McAllister-Hay', 'McAllister-Hay'],
  ['Eva MARIA LINDNER', 'AT', 'Eva Maria Lindner', 'Lindner'],
  ['Juan Pedro Vidal Ortega', 'ES', 'Juan Pedro Vidal Ortega', 'Vidal Ortega'],
  ['Tesfay', 'ER', 'Tesfay', 'Tesfay'],
])('displays %s (%s) as %s', (pastedName, nationality, name, surname) => {
  expect(formatRiderName(pastedName, 'given_name_first', nationality)).toEqual({ name, surname });
});

it.each([
  ['van der Molen Bram', 'Bram van der Molen', 'van der Molen'],
  ['Vidal Ortega Carlos', 'Carlos Vidal Ortega', 'Vidal Ortega'],
  ['Sæther Jens Erik', 'Jens Erik Sæther', 'Sæther'],
  ['Thomas Gethin', 'Gethin Thomas', 'Thomas'],
])('displays %s as %s in a surname-first list', (pastedName, name, surname) => {
  expect(formatRiderName(pastedName, 'surname_first', null)).toEqual({ name, surname });
});

it.each([
  [['Kovačič Tilen', 'Weiß Lukas'], 'surname_first'],
  [['van der Molen Bram'], 'surname_first'],
  [['Tilen Kovačič', 'Lukas Weiß'], 'given_name_first'],
])('reads %j as %s', (pastedNames, order) => {
  expect(inferNameOrder(pastedNames, [])).toBe(order);
});

it('takes the name order from a known rider', () => {
  expect(inferNameOrder(['Kovacic Tilen'], [{ name: 'Tilen Kovačič', surname: 'Kovačič' }])).toBe(
    'surname_first',
  );
});

it.each([
  ['KBX POLDER | RENT A TENT PRO TEAM', 'KBX Polder | Rent a Tent Pro Team'],
  ['ALPINA - bikeWorks', 'ALPINA - bikeWorks'],
])('displays the team %s as %s', (pastedName, name) => {
  expect(formatTeamName(pastedName)).toBe(name);
});
