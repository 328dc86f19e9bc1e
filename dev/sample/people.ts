import type { Tradition } from '../../libs/domain/member';
import { range, type MemberSketch } from './members';

function person(
  uid: string,
  displayName: string,
  tradition: Tradition | null,
  timeZone: string,
  prayedDaysAgo: number[],
  ...traits: ('premium' | 'public')[]
) {
  return {
    uid,
    displayName,
    tradition,
    timeZone,
    prayedDaysAgo,
    premium: traits.includes('premium'),
    isPrivate: !traits.includes('public'),
  } satisfies MemberSketch;
}

/** The sample community, which `sampleCommunity` creates. Each log fires a trigger, so their pasts are short. */
export const PEOPLE = [
  person('miriam', 'Miriam Adler', 'judaism', 'America/New_York', range(0, 8), 'premium'),
  person('chidi', 'Chidi Okafor', 'christianity', 'Africa/Lagos', range(0, 3)),
  person('ngozi', 'Ngozi Okafor', 'christianity', 'Europe/London', range(1, 2)),
  person('elodie', 'Élodie Marchand', 'seekers', 'Europe/Paris', range(0, 2), 'public'),
  person('noor', 'نور الهدى', 'islam', 'Africa/Cairo', range(0, 11), 'premium'),
  person('zeynep', 'Zeynep Demir', 'islam', 'Europe/Istanbul', range(0, 4), 'premium'),
  person('priya', 'Priya Raman', 'hinduism', 'Asia/Kolkata', range(0, 6), 'premium', 'public'),
  person('aarav', 'आरव शर्मा', 'hinduism', 'Asia/Kathmandu', [0]),
  person('harpreet', 'Harpreet Kaur', 'sikhism', 'America/Vancouver', range(0, 5), 'premium'),
  person('tenzin', 'Tenzin Dolma', 'buddhism', 'Asia/Kolkata', range(1, 4), 'premium', 'public'),
  person('haruka', '佐藤 春香', 'shinto', 'Asia/Tokyo', range(0, 2), 'premium'),
  person('ming', '李明', 'taoism', 'Asia/Shanghai', range(0, 1), 'public'),
  person('meiling', 'Mei-Ling Chen', 'chinese', 'Asia/Taipei', range(0, 3), 'premium'),
  person('ivan', 'Иван Соколов', 'christianity', 'Europe/Moscow', [1]),
  person('eleni', 'Ελένη Παππά', 'christianity', 'Europe/Athens', range(0, 1), 'premium'),
  person('joao', 'João Araújo', 'christianity', 'America/Sao_Paulo', range(0, 2), 'public'),
  person('lucia', 'Lucía Hernández', 'christianity', 'America/Mexico_City', [0, 2]),
  person('noa', 'נועה לוי', 'judaism', 'Asia/Jerusalem', range(1, 2), 'premium'),
  person('siti', 'Siti Rahmawati', 'islam', 'Asia/Jakarta', range(0, 2), 'premium', 'public'),
  person('ibrahima', 'Ibrahima Diallo', 'islam', 'Africa/Dakar', range(0, 1)),
  person('linh', 'Nguyễn Thùy Linh', 'buddhism', 'Asia/Ho_Chi_Minh', [0]),
  person('jiwoo', '김지우', 'buddhism', 'Asia/Seoul', [0, 1], 'premium'),
  person('sione', 'Sione Tuʻipulotu', 'christianity', 'Pacific/Auckland', [0, 1], 'premium'),
  person('soren', 'Søren Lindqvist', null, 'Europe/Copenhagen', [3]),
  person('river', 'River Thompson', 'seekers', 'Australia/Sydney', [0], 'public'),
];
