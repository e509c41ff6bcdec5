import { nightNotice } from './night';

const noticeAt = (time) => nightNotice(`2027-06-12T${time}:00+03:00`, 'Africa/Dar_es_Salaam');

test.each(['21:00', '00:00', '06:59'])('%s at the venue is night', (time) => expect(noticeAt(time)).toContain(time));

test.each(['07:00', '20:59'])('%s at the venue is day', (time) => expect(noticeAt(time)).toBeNull());
