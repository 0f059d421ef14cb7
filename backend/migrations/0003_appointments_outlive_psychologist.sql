ALTER TABLE "appointments" DROP CONSTRAINT "appointments_psychologist_id_users_id_fk";
